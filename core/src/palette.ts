/** Shared by the app and the console. */
export const colors = {
  ground: ['#FFFFFF', '#B1F0F7'],
  card: '#FFFFFF',
  row: '#EAF8FF',
  line: '#C9DFE8',
  outline: '#5F7A8A',
  navy: '#133E87',
  onNavy: '#FFFFFF',
  orange: '#FF8C00',
  darkOrange: '#B45309',
  text: '#1A1A1A',
  secondaryText: '#4A4A4A',
  green: '#1B5E20',
  paleGreen: '#E6F5E7',
  amber: '#7A4300',
  paleAmber: '#FFF3DC',
  red: '#A31515',
  paleRed: '#FDECEA',
  tabBar: '#A1C6D0',
  grid: ['#AAC6FF', '#76AAFF', '#428BFF', '#0043B8'],
  medals: ['#FFD700', '#C0C0C0', '#CD7F32'],
} as const;

export const CARD_SHADOW = '0 2px 8px rgba(19, 62, 135, 0.14)';
