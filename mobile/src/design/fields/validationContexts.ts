import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** The FieldError views of a screen. A ref is null while its field is valid. */
export type ErrorViews = Set<RefObject<View | null>>;

export const ErrorViewsContext = createContext<ErrorViews | null>(null);

export const SubmitCountContext = createContext(0);
