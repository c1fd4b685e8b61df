export { firstCurrency } from './model/settings';
export {
  changeSettings,
  loadSettings,
  usePrivateFormat,
  useSetting,
  useSettingsWereUnreadable,
} from './model/settingsStore';
