import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';

import {
  Button,
  ErrorBoundary,
  FormTextField,
  positiveAmountSchema,
  Sheet,
  Stepper,
  Text,
  useCancellableTask,
  useFormSubmit,
  useUnsavedChangesGuard,
  useZodForm,
} from '..';
import { renderScreen } from '../../../../test/renderScreen';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

describe('Button', () => {
  it('ignores a second press while its promise is pending', async () => {
    const save = jest.fn(() => new Promise(() => undefined));
    await renderScreen(<Button label="Save" onPress={save} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(save).toHaveBeenCalledTimes(1);
  });

  it('shows and reports a rejection', async () => {
    const { device } = await renderScreen(
      <Button label="Save" onPress={() => Promise.reject(new Error('disk full'))} />
    );

    await pressButton('Save');

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
    expect(device.callLog.getState().calls).toMatchObject([{ kind: 'crashReport' }]);
  });
});

describe('a form', () => {
  const schema = z.object({ amountPaise: positiveAmountSchema });

  function AmountForm({ onSave }: { onSave: (values: unknown) => unknown }) {
    const form = useZodForm(schema, { amountPaise: '' });
    useUnsavedChangesGuard(form.formState.isDirty);
    const submitForm = useFormSubmit(form, onSave);
    return (
      <>
        <FormTextField control={form.control} name="amountPaise" kind="amount" label="Amount" />
        <Button label="Save" onPress={submitForm} />
      </>
    );
  }

  async function renderTypedForm(text: string) {
    const onSave = jest.fn();
    await renderScreen(<AmountForm onSave={onSave} />);
    await userEvent.type(await screen.findByLabelText('Amount'), text);
    return onSave;
  }

  it('submits the parsed values', async () => {
    const onSave = await renderTypedForm('२६६.५');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith({ amountPaise: 26_650 });
  });

  it('shows a translated error under an invalid field', async () => {
    await renderTypedForm('0');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Must be more than 0');
  });

  it('keeps the input when the user declines to leave', async () => {
    await renderTypedForm('5');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  it('leaves the screen when the user confirms', async () => {
    await renderTypedForm('5');
    await pressButton('Back');
    await pressButton('Leave');
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });
});

describe('Stepper', () => {
  it('does not step past maximumMilli', async () => {
    const onChangeText = jest.fn();
    await renderScreen(
      <Stepper
        accessibilityLabel="bags"
        value="2"
        maximumMilli={2500}
        onChangeText={onChangeText}
      />
    );
    await pressButton('Increase bags');
    expect(onChangeText).toHaveBeenCalledWith('2.5');
  });

  it('disables selectTextOnFocus from the first keystroke until blur', async () => {
    await renderScreen(<Stepper accessibilityLabel="bags" value="2" onChangeText={jest.fn()} />);
    const input = await screen.findByLabelText('bags');

    await fireEvent.changeText(input, '12');
    expect(input).toHaveProp('selectTextOnFocus', false);

    await fireEvent(input, 'blur');
    expect(input).toHaveProp('selectTextOnFocus', true);
  });
});

describe('useCancellableTask', () => {
  function ExportButton() {
    const runTask = useCancellableTask();
    const [result, setResult] = useState<string | undefined>('idle');

    async function startExport() {
      setResult(
        await runTask('Exporting', ({ signal, onProgress }) => {
          onProgress(3, 10);
          return new Promise<string>((_resolve, reject) =>
            signal.addEventListener('abort', reject)
          );
        })
      );
    }

    return <Button label={result ?? 'cancelled'} onPress={startExport} />;
  }

  it('shows the progress, and resolves with undefined after Cancel', async () => {
    await renderScreen(<ExportButton />);
    await pressButton('idle');
    expect(screen.getByText('3 of 10')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'cancelled' })).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  it('renders the view again on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let isBroken = true;
    function View() {
      if (isBroken) throw new Error('render failed');
      return <Text>Recovered</Text>;
    }
    await renderScreen(
      <ErrorBoundary>
        <View />
      </ErrorBoundary>
    );
    await screen.findByText('Could not open this');

    isBroken = false;
    await pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('Sheet', () => {
  function StackedSheets({ isDirty = false }) {
    const [depth, setDepth] = useState(0);
    return (
      <>
        <Button label="Open first" onPress={() => setDepth(1)} />
        <Sheet title="First" isOpen={depth > 0} isDirty={isDirty} onClose={() => setDepth(0)}>
          <Button label="Open second" onPress={() => setDepth(2)} />
        </Sheet>
        <Sheet title="Second" isOpen={depth > 1} onClose={() => setDepth(1)}>
          <Text>Content</Text>
        </Sheet>
      </>
    );
  }

  it('hides the covered screen from screen readers', async () => {
    await renderScreen(<StackedSheets />);
    await pressButton('Open first');
    expect(screen.queryByRole('button', { name: 'Open first' })).not.toBeOnTheScreen();
  });

  it('asks before closing when isDirty', async () => {
    await renderScreen(<StackedSheets isDirty />);
    await pressButton('Open first');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
  });

  it('closes only the topmost sheet on Android Back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(<StackedSheets />);
    await pressButton('Open first');
    await pressButton('Open second');

    // Android calls the newest listener first.
    await act(() => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByRole('heading', { name: 'Second' })).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
  });
});
