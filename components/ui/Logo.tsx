import { Image } from 'expo-image';
import { useState } from 'react';
import { PALE_LOGO } from '@/domain/schemas/shop';
import { SERVER_URL } from '@/services/connection';
import { brand, SCHEMES } from '@/theme/tokens';
import { Banner, Paw } from './Banner';

/** The shop's logo or, with none that loads, Wagtill's paw. */
export function Logo({ url, size }: { url?: string | null; size: number }) {
  const [broken, setBroken] = useState<string>();
  const box = { width: size, height: size, borderRadius: size * 0.25 };
  if (!url || url === broken) {
    return (
      <Banner
        paw={null}
        style={[
          box,
          {
            padding: 0,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 1,
            borderColor: brand.frost,
          },
        ]}
      >
        <Paw size={size * 0.58} color={brand.white} />
      </Banner>
    );
  }
  // Until the server has looked at a new logo, it stands on a grey that shows both black and white.
  const ground = url.startsWith('data:')
    ? SCHEMES.dark.quiet
    : url.endsWith(PALE_LOGO)
      ? brand.navy
      : brand.white;
  const uri = url.startsWith('/') ? SERVER_URL + url : url;
  return (
    <Image
      accessibilityLabel="Shop logo"
      source={{ uri }}
      contentFit="contain"
      onError={() => setBroken(url)}
      style={[box, { backgroundColor: ground }]}
    />
  );
}
