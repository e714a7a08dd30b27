import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logoImage from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logoImage} accessible={false} style={{ width: size, height: size }} />;
}
