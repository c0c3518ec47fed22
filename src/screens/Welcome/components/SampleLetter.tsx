import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle, View } from 'react-native';

import { JapaneseGlyphs } from '../../../components/JapaneseGlyphs';
import { useStyles } from '../styles/SampleLetter.styles';

// "Payment slip for municipal and prefectural tax"
const HEADING = '市民税・県民税　納付書';
// "Please pay by the deadline."
const INSTRUCTION = '納期限までに納めてください。';

const TABLE_ROWS = [
  // Fiscal year: Reiwa 8 (2026)
  { label: '年度', value: '令和8年度', isHighlighted: false },
  // Installment: fourth
  { label: '期別', value: '第4期', isHighlighted: false },
  // Amount to pay: 32,500 yen
  { label: '納付額', value: '32,500円', isHighlighted: true },
  // Deadline: 1 February 2027
  { label: '納期限', value: '令和9年2月1日', isHighlighted: true },
];

/** A drawing of a tax slip. Its text is part of the picture, so it ignores the system text size. */
export function SampleLetter(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.paper}>
      <PrintedText text={HEADING} style={styles.heading} />
      <PrintedText text={INSTRUCTION} style={styles.smallPrint} />
      <View style={styles.table}>
        {TABLE_ROWS.map(({ label, value, isHighlighted }) => (
          <View key={label} style={styles.row}>
            <View style={[styles.cell, styles.labelCell]}>
              <PrintedText text={label} style={styles.smallPrint} />
            </View>
            <View style={[styles.cell, styles.valueCell]}>
              <View style={isHighlighted && styles.highlight}>
                <PrintedText
                  text={value}
                  style={[styles.value, isHighlighted && styles.bold]}
                />
              </View>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function PrintedText({
  text,
  style,
}: {
  text: string;
  style: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text allowFontScaling={false} style={style}>
      <JapaneseGlyphs>{text}</JapaneseGlyphs>
    </Text>
  );
}
