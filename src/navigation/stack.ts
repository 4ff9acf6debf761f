import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {StackParamList} from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Every screen draws its own header. */
export const STACK_OPTIONS = {headerShown: false};
