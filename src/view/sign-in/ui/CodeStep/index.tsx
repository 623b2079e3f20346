import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import {
  Button,
  Notice,
  Screen,
  Text,
  useAndroidBack,
  useSingleFlight,
  useToast,
} from '~/shared/ui';

import { messages } from '../../locales';
import { describeSignInError } from '../../model/describeSignInError';
import { CODE_LENGTH, CodeInput } from '../CodeInput';
import { ResendButton } from '../ResendButton';
import type { SentCode, SignInFlow } from '../useSignIn';

export function CodeStep({ flow, sentCode }: { flow: SignInFlow; sentCode: SentCode }) {
  const t = useTranslation(messages);
  const { showSuccess, showError } = useToast();
  const [code, setCode] = useState('');
  const { phone, resendAt } = sentCode;
  useAndroidBack(true, flow.changeNumber);

  const [verifyCode, isVerifying] = useSingleFlight(async (typedCode: string) => {
    if (typedCode.length < CODE_LENGTH) return showError(t('codeIncomplete'));
    const error = await flow.verifyCode(phone, typedCode);
    // After a network failure the code stays, so that the button can send it again.
    if (error?.code.startsWith('code_')) setCode('');
  });

  function handleChange(typedCode: string) {
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH && typedCode !== code) void verifyCode(typedCode);
  }

  async function resendCode() {
    setCode('');
    if (await flow.requestCode(phone)) showSuccess(t('codeResent'));
  }

  return (
    <Screen
      onBack={flow.changeNumber}
      footer={
        <Button label={t('verify')} isLoading={isVerifying} onPress={() => verifyCode(code)} />
      }>
      <View className="pb-2">
        <Text role="heading" variant="title">
          {t('codeTitle')}
        </Text>
        <Text color="secondary">{t('codeSentTo', { phone: `+91 ${formatPhone(phone)}` })}</Text>
      </View>
      <CodeInput
        accessibilityLabel={t('code')}
        value={code}
        onChangeText={handleChange}
        isInvalid={code === '' && flow.error?.code === 'code_incorrect'}
      />
      {flow.error && <Notice tone="danger" message={describeSignInError(flow.error, t)} />}
      <View className="flex-row flex-wrap items-center justify-between">
        <ResendButton key={resendAt} resendAt={resendAt} onPress={resendCode} />
        <Button variant="text" label={t('changeNumber')} onPress={flow.changeNumber} />
      </View>
    </Screen>
  );
}
