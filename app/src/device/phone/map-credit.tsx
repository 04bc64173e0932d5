import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { space } from '../../ui/tokens';
import { useOpenLink } from '../../ui/use-open-link';
import type { CreditPart } from './map-server';

/** Reads as the browser's map does. The map stays light in the dark theme, and so does this. */
export function MapCredit({ parts }: { parts: CreditPart[] }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Text maxFontSizeMultiplier={1.3} style={styles.credit}>
      {parts.map(({ text, url }, index) => (
        <Text
          key={index}
          {...(url && { role: 'link', style: styles.link, onPress: () => void openLink(url) })}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    maxWidth: '100%',
    paddingHorizontal: space(3),
    paddingVertical: space(0.5),
    backgroundColor: 'white',
    color: 'black',
    fontSize: 11,
  },
  link: { textDecorationLine: 'underline' },
});
