import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Icon, type IconName } from '../common/Icon';
import { HoldProgressRing } from './HoldProgressRing';

const DIAMETER = 196;
/** The disc has a fixed size, and the text inside it is already large. */
const MAX_FONT_SCALE = 1.15;

interface HoldButtonProps {
  label: string;
  icon: IconName;
  tone: 'danger' | 'info';
  /** The dialog that replaces the hold for screen reader and switch control users. */
  confirmation: { title: string; message: string; confirmLabel: string };
  onComplete(): void;
}

export function HoldButton({
  label,
  icon,
  tone,
  confirmation,
  onComplete,
}: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startedAt, startHold, resetHold } = useHoldGesture(onComplete);
  const [isConfirming, setIsConfirming] = useState(false);
  const wasTouched = useRef(false);
  const fill = tone === 'danger' ? colors.danger : colors.primary;

  function handlePressIn(): void {
    wasTouched.current = true;
    startHold();
  }

  /** A press without a touch comes from assistive technology, which cannot hold. */
  function handlePress(): void {
    setIsConfirming(!wasTouched.current);
    wasTouched.current = false;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={confirmation.message}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onAccessibilityTap={() => setIsConfirming(true)}
        onPressIn={handlePressIn}
        onPressOut={resetHold}
        // Pressable delays onPressOut after a short tap; these two end the hold without delay.
        onTouchEnd={resetHold}
        onTouchCancel={resetHold}
        onPress={handlePress}
        style={styles.button}
      >
        <HoldProgressRing startedAt={startedAt} color={fill} />
        <View
          style={[
            styles.disc,
            startedAt !== null && styles.pressedDisc,
            { backgroundColor: fill },
          ]}
        >
          <Icon name={icon} size={36} color="onFill" />
          <AppText
            variant="title"
            color="onFill"
            align="center"
            selectable={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="onFill"
            align="center"
            selectable={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(
              startedAt === null
                ? 'emergency.button.hint'
                : 'emergency.button.holding',
            )}
          </AppText>
        </View>
      </Pressable>
      {isConfirming && (
        <ConfirmDialog
          {...confirmation}
          icon={icon}
          tone={tone}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onComplete();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.lg,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  pressedDisc: { transform: [{ scale: 0.96 }] },
});
