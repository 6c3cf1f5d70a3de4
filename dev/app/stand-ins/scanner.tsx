import { connectQrText } from '@wellmet/contract/qr-codes';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import type { CameraPermission, Scanner, ViewfinderProps } from '@/services/scanner';
import { spacing } from '@/styles/tokens';
import type { DemoQrCodes } from '../../demo/qr-codes';
import { SURROUNDINGS_URL } from '../addresses';

async function fetchDemoCodes(): Promise<Choice[]> {
  const members: DemoQrCodes[] = await (await fetch(`${SURROUNDINGS_URL}/qr-codes`)).json();
  const choices = members.flatMap(({ name, edition, badgeToken, connectCode }) => [
    { value: badgeToken, title: name, detail: `Badge for ${edition}` },
    { value: connectQrText(connectCode), title: name, detail: 'Connect code' },
  ]);
  const foreign = { value: 'https://example.com/menu', title: 'A menu', detail: 'Not our code' };
  return [...new Map(choices.map((choice) => [choice.value, choice])).values(), foreign];
}

function Viewfinder({ onRead }: ViewfinderProps): ReactNode {
  const [choices, setChoices] = useState<Choice[]>();

  function present(text: string): void {
    setChoices(undefined);
    onRead(text);
  }

  return (
    <>
      <Chip
        icon="qr-code-outline"
        title="Hold up a demo code"
        onPress={() => fetchDemoCodes().then(setChoices)}
        style={styles.chip}
      />
      {choices && (
        <ChoiceSheet
          title="Demo codes"
          choices={choices}
          chosen={[]}
          onPress={present}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
}

/** Add `?camera=denied` to the preview's address to see the app without a camera. */
async function permission(): Promise<CameraPermission> {
  return location.search.includes('camera=denied') ? 'denied' : 'granted';
}

export const browserScanner: Scanner = {
  Viewfinder,
  checkPermission: permission,
  askPermission: permission,
  openSettings: async () => location.assign('/'),
};

const styles = StyleSheet.create({
  chip: { position: 'absolute', bottom: spacing.xs, zIndex: 1 },
});
