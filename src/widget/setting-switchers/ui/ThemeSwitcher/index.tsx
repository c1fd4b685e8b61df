import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSetting } from '~/entity/settings';
import { THEME_CHOICES } from '~/shared/theme';
import { Switcher } from '~/shared/ui';

export function ThemeSwitcher(): ReactElement {
  const { t } = useTranslation();
  return (
    <Switcher
      testID="theme"
      label={t('settings.theme')}
      values={THEME_CHOICES}
      value={useSetting('theme')}
      labelOf={(theme) => t(`theme.${theme}`)}
      onChange={(theme) => changeSettings({ theme })}
    />
  );
}
