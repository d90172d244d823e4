import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from './i18n';

export type Language = 'en' | 'ja';

export type LanguagePreference = Language | 'device';

const STORAGE_KEY = 'languagePreference';

export function getLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

export async function readLanguagePreference(): Promise<LanguagePreference> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  return storedValue === 'en' || storedValue === 'ja' ? storedValue : 'device';
}

export async function saveLanguagePreference(preference: LanguagePreference): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, preference);
  await restoreLanguage();
}

export async function restoreLanguage(): Promise<void> {
  const preference = await readLanguagePreference();
  const deviceLanguage = getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en';
  await i18n.changeLanguage(preference === 'device' ? deviceLanguage : preference);
}
