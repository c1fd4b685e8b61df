import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSetting } from '~/entity/settings';
import { CURRENCIES } from '~/shared/money';
import { Switcher } from '~/shared/ui';

export function CurrencySwitcher({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Switcher
      testID={testID}
      label={t('settings.displayCurrency')}
      values={CURRENCIES}
      value={useSetting('displayCurrency')}
      onChange={(displayCurrency) => changeSettings({ displayCurrency })}
    />
  );
}
