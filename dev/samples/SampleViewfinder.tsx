import { Image } from 'expo-image';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { ViewfinderProps } from '../../src/platform';
import { SAMPLE_LETTERS } from './sampleLetters';

/** Copies the image at `url` to a temporary file and resolves to its URI. */
export type DownloadSample = (url: string) => Promise<string>;

/** Each photo advances to the letter's next page; the button advances to the next letter. */
export function SampleViewfinder({
  ref,
  onReady,
  style,
  downloadSample,
}: ViewfinderProps & { downloadSample: DownloadSample }): ReactNode {
  const [letterIndex, setLetterIndex] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const { title, pageUrls } = SAMPLE_LETTERS[letterIndex];

  useEffect(() => onReady({ hasTorch: true }), [onReady]);

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      setPageIndex((pageIndex + 1) % pageUrls.length);
      return downloadSample(pageUrls[pageIndex]);
    },
  }));

  function showNextLetter(): void {
    setLetterIndex((letterIndex + 1) % SAMPLE_LETTERS.length);
    setPageIndex(0);
  }

  return (
    <View style={[styles.container, style]}>
      <Image
        source={pageUrls[pageIndex]}
        blurRadius={40}
        style={styles.backdrop}
      />
      <Image
        source={pageUrls[pageIndex]}
        contentFit="contain"
        style={styles.page}
      />
      <Pressable
        role="button"
        aria-label="Next sample letter"
        onPress={showNextLetter}
        style={styles.button}
      >
        <Text style={styles.title}>
          {title}, {pageIndex + 1}/{pageUrls.length}
        </Text>
        <Text style={styles.hint}>Tap for the next sample</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: -80, opacity: 0.35 },
  page: { position: 'absolute', top: 64, right: 44, bottom: 28, left: 44 },
  button: {
    alignItems: 'center',
    backgroundColor: '#0b0f17e6',
    borderRadius: 22,
    marginBottom: 16,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  title: { color: '#f3f4f6', fontSize: 13, fontWeight: '600', lineHeight: 17 },
  hint: { color: '#c3c9d4', fontSize: 11, lineHeight: 15 },
});
