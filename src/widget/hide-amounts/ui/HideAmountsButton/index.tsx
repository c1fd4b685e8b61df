import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSetting } from '~/entity/settings';
import { IconButton } from '~/shared/ui';

export function HideAmountsButton(): ReactElement {
  const { t } = useTranslation();
  const isHidden = useSetting('hideAmounts');
  return (
    <IconButton
      testID="hide-amounts"
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      label={isHidden ? t('action.showAmounts') : t('action.hideAmounts')}
      onPress={() => changeSettings({ hideAmounts: !isHidden })}
    />
  );
}
