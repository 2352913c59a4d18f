import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SectionRead } from '../../api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { MarkdownText } from './MarkdownText';

const TOPIC_ICONS = {
  security: 'shield-alert-outline',
  health: 'heart-pulse',
  transport: 'car',
  entry: 'passport',
} satisfies Record<string, IconName>;

function isStandardTopic(topic: string): topic is keyof typeof TOPIC_ICONS {
  return Object.keys(TOPIC_ICONS).includes(topic);
}

interface AssessmentSectionProps {
  section: SectionRead;
  isInitiallyExpanded: boolean;
}

export function AssessmentSection({
  section,
  isInitiallyExpanded,
}: AssessmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const topic = section.title.toLowerCase();
  const title = isStandardTopic(topic)
    ? t(`destinations.assessment.${topic}`)
    : section.title;
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconTile
          icon={
            isStandardTopic(topic) ? TOPIC_ICONS[topic] : 'text-box-outline'
          }
        />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="controlBorder"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <MarkdownText markdown={section.body} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
