import {createContext, useContext} from 'react';
import {MAX_FONT_SCALE} from '../constants/theme';

/** Limits how far the phone's setting enlarges the text below it, where there is no room to scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export const useMaxFontScale = (): number => useContext(MaxFontScaleContext);
