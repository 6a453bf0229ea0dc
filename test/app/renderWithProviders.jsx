import { render } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { AppThemeProvider } from '../../frontend/src/context/AppThemeProvider';
import { DialogProvider } from '../../frontend/src/context/DialogProvider';
import { ServicesContext } from '../../frontend/src/context/services';
import { SessionContext } from '../../frontend/src/context/session';
import { ToastProvider } from '../../frontend/src/context/ToastProvider';

export function Providers({ services = {}, session = null, children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <AppThemeProvider>
          <DialogProvider>
            <ToastProvider>
              <Portal.Host>{children}</Portal.Host>
            </ToastProvider>
          </DialogProvider>
        </AppThemeProvider>
      </SessionContext>
    </ServicesContext>
  );
}

export function renderWithProviders(element, providerProps) {
  return render(<Providers {...providerProps}>{element}</Providers>);
}
