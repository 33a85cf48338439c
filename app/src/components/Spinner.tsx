import { ActivityIndicator } from 'react-native';
import { commonWords } from '../i18n/common';
import { colours, type Colour } from '../styles/theme';

export function Spinner({
  colour = 'mintText',
  size = 'small',
}: {
  colour?: Colour;
  size?: 'small' | 'large';
}) {
  return <ActivityIndicator aria-label={commonWords.loading} color={colours[colour]} size={size} />;
}
