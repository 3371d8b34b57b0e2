const light = {
  surface: '#FFFFFF',
  field: '#F4F4F2',
  line: '#E4E4E1',
  ink: '#111114',
  muted: '#5B6170',
  butter: '#FAD84A',
  /** Text on butter, which is dark in both themes. */
  soot: '#111114',
  cream: '#FEF6D3',
  plum: '#8A1164',
  good: '#14713A',
  caution: '#8A4B00',
  bad: '#C0182F',
  'plum-tint': '#FAE6F3',
  'good-tint': '#E2F5E9',
  'caution-tint': '#FFEDD5',
  'bad-tint': '#FDE7EA',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  surface: '#121214',
  field: '#222226',
  line: '#333338',
  ink: '#F5F5F2',
  muted: '#A5A9B4',
  butter: '#FAD84A',
  soot: '#111114',
  cream: '#39320F',
  plum: '#F08FCB',
  good: '#62D48E',
  caution: '#FFC272',
  bad: '#FF8A98',
  'plum-tint': '#3B1730',
  'good-tint': '#12301D',
  'caution-tint': '#3D2A0C',
  'bad-tint': '#42161C',
};

export const PALETTES = { light, dark };
