import { weakMapMemoize } from '@reduxjs/toolkit';
import * as flags from 'country-flag-icons/string/3x2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const FLAGS: Partial<Record<string, string>> = flags;
const FULL_SIZE = { width: '100%', height: '100%' };

/** A search shows the same flags again and again, so each is parsed once. */
const parseFlag = weakMapMemoize((countryCode: string) => {
  const xml = FLAGS[countryCode];
  return xml ? parse(xml) : null;
});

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
      <SvgAst ast={parseFlag(countryCode)} override={FULL_SIZE} />
    </View>
  );
}

export const CountryFlag = memo(CountryFlagView);

const styles = StyleSheet.create({
  flag: { width: 36, height: 24, borderRadius: 5, overflow: 'hidden' },
});
