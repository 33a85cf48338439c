import { useRoute } from '@react-navigation/native';
import { whenOnline } from '../../hooks/use-online';
import { addWords } from '../../i18n/fridge';
import { useRoutes, type ScanKind } from '../../navigation/routes';
import { openItemSheet } from '../../store/item-sheet';

export function useWaysToAdd() {
  const routes = useRoutes();
  const here = useRoute().name;
  const scan = (kind: ScanKind) => ({
    ...addWords[kind],
    // Back from a scan should not land on the page that only offered it.
    onPress: () =>
      whenOnline(() =>
        here === 'Add' ? routes.replace('Camera', { kind }) : routes.navigate('Camera', { kind }),
      ),
  });

  function addManually() {
    if (here !== 'Fridge') routes.popTo('Tabs', { screen: 'Fridge' });
    openItemSheet();
  }

  return {
    fridge: { ...scan('fridge'), icon: 'camera', watermark: 'broccoli' },
    receipt: { ...scan('receipt'), icon: 'receipt', watermark: 'shopping-cart' },
    dish: { ...scan('dish'), icon: 'flame', watermark: 'shallow-pan-of-food' },
    manual: { ...addWords.manual, icon: 'create', watermark: 'carrot', onPress: addManually },
  } as const;
}
