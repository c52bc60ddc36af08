import type { SoundsController } from '../sounds-controller';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Captioned, TextField } from '@/components/ui';
import { useIsPreviewing } from '../hooks/use-is-previewing';

const MAX_TEXT_LENGTH = 500;

export function SpeechGroup({ controller }: { controller: SoundsController }) {
  const { t } = useTranslation();
  const [text, setText] = useState<string>(t('sounds.speech.sample'));
  const [error, setError] = useState<string>();
  const isSpeaking = useIsPreviewing(controller, null);

  function speakText(): void {
    if (text.trim() === '')
      return setError(t('sounds.speech.empty'));
    setError(undefined);
    controller.previewSpeech(text.trim(), () => setError(t('sounds.speech.failed')));
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  const speakButton = (
    <Button label={t(isSpeaking ? 'sounds.speech.stop' : 'sounds.speech.speak')} variant="link" size="small" onPress={isSpeaking ? controller.stopPreview : speakText} />
  );

  return (
    <Captioned label={t('sounds.speech.label')} footer={t('sounds.speech.footer')}>
      <TextField
        label={t('sounds.speech.text')}
        value={text}
        error={error}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="go"
        trailing={speakButton}
        onChangeText={changeText}
        onSubmitEditing={speakText}
      />
    </Captioned>
  );
}
