import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { openContentLink } from '../../store/thunks/contentLinkThunks';
import { useTheme } from '../../theme/ThemeContext';
import { isAllowedLink } from '../../utils/contentLinks';

/** Lets a screen show a link's target inside the app. The function returns whether it did. */
export const InternalLinkContext = createContext<(url: string) => boolean>(
  () => false,
);

interface MarkdownLinkProps {
  url: string;
  children: ReactNode;
}

/** Plain text unless `url` is of an allowed scheme. */
export function MarkdownLink({
  url,
  children,
}: MarkdownLinkProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const openInternalLink = useContext(InternalLinkContext);

  function openLink(): void {
    if (!openInternalLink(url)) {
      dispatch(openContentLink(url));
    }
  }

  return isAllowedLink(url) ? (
    <Text
      role="link"
      onPress={openLink}
      style={[styles.link, { color: colors.infoText }]}
    >
      {children}
    </Text>
  ) : (
    <Text>{children}</Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
