import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';

// A page cannot set env(safe-area-inset-*), so the first rule pads the element that measures them.
const STYLE_SHEET = `
  [style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }
  .system-bars { position: fixed; inset: 0; z-index: 1; pointer-events: none; width: 100%; height: 100%; }
`;

/** The status bar and home indicator of a phone with a notch. */
export function SystemBars(): ReactNode {
  return (
    <>
      <style>{STYLE_SHEET}</style>
      <svg className="system-bars" aria-hidden fill={colors.text}>
        <text x="34" y="30" fontFamily="system-ui, sans-serif" fontSize="15" fontWeight="600">
          9:41
        </text>
        <svg x="100%" y="18" overflow="visible">
          <path d="M-82 9h3v4h-3zm5-3h3v7h-3zm5-3h3v10h-3zm5-3h3v13h-3z" />
          <rect x="-55.5" y="0.5" width="23" height="12" rx="3.5" fill="none" stroke={colors.text} />
          <rect x="-53.5" y="2.5" width="19" height="8" rx="2" />
          <rect x="-31" y="4.5" width="1.5" height="4" rx="0.75" />
        </svg>
        <svg x="50%" y="100%" overflow="visible">
          <rect x="-67" y="-13" width="134" height="5" rx="2.5" />
        </svg>
      </svg>
    </>
  );
}
