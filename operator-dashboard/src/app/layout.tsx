import '@fontsource-variable/inter/index.css';
import './globals.css';
import { ThemeProvider } from 'next-themes';
import type { ReactNode } from 'react';
import { BrowserRoot } from '../screens/shell/browser-root';

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    // next-themes sets `data-theme` before hydration.
    <html lang="ko" suppressHydrationWarning>
      <body>
        <ThemeProvider disableTransitionOnChange>
          <BrowserRoot>{children}</BrowserRoot>
        </ThemeProvider>
      </body>
    </html>
  );
}
