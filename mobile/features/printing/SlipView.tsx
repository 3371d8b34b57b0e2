import { PixelRatio, Text, View, type TextStyle } from 'react-native';
import { PALETTES } from '@/constants/colours';
import type { Letterhead, Paper, PaperFact, PaperTable } from './paper';

interface Props {
  paper: Paper;
  letterhead: Letterhead;
  dotsAcross: number;
}

const { ink, surface } = PALETTES.light;

/** Sizes are in printer dots. One dot is one pixel of the screen, so the capture needs no scaling. */
const dots = (count: number) => count / PixelRatio.get();

function Line({
  text,
  size = 22,
  bold,
  style,
}: {
  text: string;
  size?: number;
  bold?: boolean;
  style?: TextStyle;
}) {
  const font = {
    fontFamily: bold ? 'NotoBold' : 'NotoRegular',
    fontSize: dots(size),
    lineHeight: dots(size * 1.5),
  };
  return (
    <Text allowFontScaling={false} style={[{ color: ink, includeFontPadding: false }, font, style]}>
      {text}
    </Text>
  );
}

const Rule = () => (
  <View style={{ height: dots(2), marginVertical: dots(6), backgroundColor: ink }} />
);

export function SlipView({ paper, letterhead, dotsAcross }: Props) {
  const centred = { textAlign: 'center' } as const;
  return (
    <View style={{ width: dots(dotsAcross), backgroundColor: surface }}>
      <Line text={letterhead.name} size={28} bold style={centred} />
      <Line text={paper.title} style={centred} />
      {paper.mark ? <Line text={paper.mark} size={28} bold style={centred} /> : null}
      <Rule />
      {paper.facts.map((fact, index) => (
        <Fact key={index} {...fact} />
      ))}
      {paper.tables.map((table, index) => (
        <Table key={index} {...table} size={dotsAcross > 400 ? 22 : 18} />
      ))}
      <Rule />
      {paper.sums.map((fact, index) => (
        <Fact key={index} {...fact} />
      ))}
    </View>
  );
}

function Fact({ label, value, isMain }: PaperFact) {
  const size = isMain ? 28 : 22;
  return (
    <View style={{ flexDirection: 'row', justifyContent: 'space-between', columnGap: dots(12) }}>
      <Line text={label} size={size} bold={isMain} style={{ maxWidth: '60%' }} />
      <Line text={value} size={size} bold style={{ flexShrink: 1, textAlign: 'right' }} />
    </View>
  );
}

/** Laid out a column at a time, so that each is as wide as its widest figure. */
function Table({ headings, rows, size }: PaperTable & { size: number }) {
  return (
    <>
      <Rule />
      <View style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
        {headings.map((heading, column) => (
          <View key={column} style={{ alignItems: column === 0 ? 'flex-start' : 'flex-end' }}>
            <Line text={heading} size={size} bold />
            {rows.map((row, index) => (
              <Line key={index} text={row[column] ?? ''} size={size} />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}
