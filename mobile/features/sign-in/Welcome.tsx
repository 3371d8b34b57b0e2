import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Body } from '@/components/layout/Body';
import { Frame } from '@/components/layout/Screen';
import { Pail } from '@/components/Pail';
import { Text } from '@/components/Text';

interface Props {
  title: string;
  subtitle?: string;
  pictureSize?: number;
  children: ReactNode;
}

/** The layout of the screens that come before the tabs. */
export function Welcome({ title, subtitle, pictureSize = 120, children }: Props) {
  return (
    <Frame>
      <Body>
        <View className="grow justify-center gap-3 px-2 py-4">
          <Pail size={pictureSize} />
          <View className="mb-2">
            <Text role="heading" size="heading" bold className="text-center">
              {title}
            </Text>
            {subtitle ? (
              <Text tone="muted" className="text-center">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </Body>
    </Frame>
  );
}
