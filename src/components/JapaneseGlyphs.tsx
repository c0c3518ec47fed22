import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Text } from 'react-native';

import { splitTextRuns } from './services/textRuns';
import { styles } from './styles/Typography.styles';

/**
 * Sets the Japanese runs of the enclosing text in a Japanese font. A phone set to another
 * language would otherwise draw kanji in their Chinese forms, which differ from the letter.
 */
export function JapaneseGlyphs({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, child =>
    typeof child === 'string' ? renderRuns(child) : child,
  );
}

function renderRuns(text: string): ReactNode {
  return splitTextRuns(text).map((run, index) =>
    run.isJapanese ? (
      <Text key={index} style={styles.japanese}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}
