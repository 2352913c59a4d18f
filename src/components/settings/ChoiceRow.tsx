import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  value: Value;
  labels: Record<Value, string>;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet with its options. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  value,
  labels,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderOption(option: Value): ReactElement {
    const isSelected = option === value;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={labels[option]}
        aria-checked={isSelected}
        onPress={() => {
          setIsOpen(false);
          onChange(option);
        }}
        style={[
          styles.option,
          { borderColor: isSelected ? colors.link : colors.border },
        ]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          style={styles.label}
        >
          {labels[option]}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'link' : 'controlBorder'}
        />
      </Touchable>
    );
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        trailing={<AppText color="textSecondary">{labels[value]}</AppText>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {(Object.keys(labels) as Value[]).map(renderOption)}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});
