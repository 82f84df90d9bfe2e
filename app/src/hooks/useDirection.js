import { isRightToLeft } from '@arrival-card/core';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { LanguageContext } from '../i18n/LanguageContext';

export const useDirection = () => (isRightToLeft(useContext(LanguageContext)) ? 'rtl' : 'ltr');

/** Props that lay a view out in a direction. Unlike I18nManager, they need no restart. */
export const directionProps = (direction) =>
  Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
