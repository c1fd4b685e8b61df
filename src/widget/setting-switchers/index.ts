export { CurrencySwitcher } from './ui/CurrencySwitcher';
export { LanguageSwitcher } from './ui/LanguageSwitcher';
export { ThemeSwitcher } from './ui/ThemeSwitcher';
