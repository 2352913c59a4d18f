import * as flags from 'country-flag-icons/string/3x2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const FLAGS: Partial<Record<string, string>> = flags;

interface CountryFlagProps {
  countryCode: string;
}

function CountryFlagView({ countryCode }: CountryFlagProps): ReactElement {
  const { border, flagOutline } = useTheme().colors;
  return (
    <View
      aria-hidden
      style={[
        styles.flag,
        { backgroundColor: border, boxShadow: `0 0 0 1px ${flagOutline}` },
      ]}
    >
      <SvgXml xml={FLAGS[countryCode] ?? null} width="100%" height="100%" />
    </View>
  );
}

export const CountryFlag = memo(CountryFlagView);

const styles = StyleSheet.create({
  flag: { width: 36, height: 24, borderRadius: 5, overflow: 'hidden' },
});
