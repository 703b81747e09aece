import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './scale';

export const fontAssets = {
  ...Ionicons.font,
  [fonts.regular]: require('../../assets/fonts/Roboto-Regular.ttf'),
  [fonts.italic]: require('../../assets/fonts/Roboto-Italic.ttf'),
  [fonts.medium]: require('../../assets/fonts/Roboto-Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Roboto-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Roboto-Bold.ttf'),
};
