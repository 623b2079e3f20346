import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { useTranslation } from '~/shared/i18n';
import {
  Button,
  Chip,
  createTextSchema,
  FormTextField,
  Sheet,
  Text,
  useFormSubmit,
  useZodForm,
} from '~/shared/ui';

import { messages } from '../../locales';

const schema = z.object({ reason: createTextSchema() });

interface ReasonSheetProps {
  title: string;
  /** What confirming changes. */
  effect: string;
  suggestions: string[];
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Confirms an irreversible correction and asks for its reason. */
export function ReasonSheet({ title, effect, suggestions, ...props }: ReasonSheetProps) {
  const t = useTranslation(messages);
  const form = useZodForm(schema, { reason: '' });
  const submitForm = useFormSubmit(form, ({ reason }) => props.onConfirm(reason));
  return (
    <Sheet
      isOpen
      isDirty={form.formState.isDirty}
      onClose={props.onClose}
      title={title}
      footer={<Button variant="danger" label={props.confirmLabel} onPress={submitForm} />}>
      <Text color="secondary">{effect}</Text>
      <View>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('reason')}
          onSubmitEditing={Keyboard.dismiss}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
