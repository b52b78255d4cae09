import { Image } from 'react-native';
import mark from '@/assets/mark.png';
import { Inline, Label } from '@/components/ui';

const NAME = 'Cardfold';

export function Mark({ size }: { size: number }) {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}

export function Brand() {
  return (
    <Inline gap="md">
      <Mark size={36} />
      <Label variant="heading">{NAME}</Label>
    </Inline>
  );
}
