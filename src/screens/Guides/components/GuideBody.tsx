import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Markdown, {
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { JapaneseGlyphs } from '../../../components/JapaneseGlyphs';
import { useMarkdownStyles } from '../styles/GuideBody.styles';

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

const RENDER_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  text: (node, _children, _parents, _styles, inheritedStyles) => (
    <Text key={node.key} style={inheritedStyles}>
      <JapaneseGlyphs>{node.content}</JapaneseGlyphs>
    </Text>
  ),
  // The default rule keeps the line breaks of an editor's hard-wrapped paragraph.
  softbreak: node => <Text key={node.key}> </Text>,
};

export function GuideBody({ markdown }: { markdown: string }): ReactElement {
  const styles = useMarkdownStyles();

  return (
    <Markdown rules={RENDER_RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}
