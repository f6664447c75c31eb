import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { copyErrorReport } from '@/platform/errorReport';
import { Button } from './Button';
import { Text } from './Text';

/** For failure screens. It answers in place, since toasts start only once a first screen has been shown. */
export function CopyDetails(): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState('');

  async function copy(): Promise<void> {
    const text = t((await copyErrorReport()) ? 'details.copied' : 'details.notCopied');
    setAnswer(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  return (
    <>
      <Button
        kind="link"
        icon="content-copy"
        title={t('details.copy')}
        onPress={() => void copy()}
        testID="copy-details"
      />
      {answer !== '' && (
        <Text role="status" variant="caption" color="secondary" centered testID="details-answer">
          {answer}
        </Text>
      )}
    </>
  );
}
