import {QueryClient} from '@tanstack/react-query';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import {Admin, CustomRoutes, Resource} from 'react-admin';
import {Route} from 'react-router-dom';

import {authProvider} from './api/authProvider';
import {dataProvider} from './api/dataProvider';
import ConsoleLayout from './components/ConsoleLayout';
import {reactAdminMessages} from './localization/reactAdminMessages';
import HomePage from './pages/HomePage/HomePage';
import SignInPage from './pages/SignInPage';
import UploadPage from './pages/UploadPage/UploadPage';
import achievements from './resources/achievements';
import auditEntries from './resources/auditEntries';
import books from './resources/books/books';
import classes from './resources/classes';
import dedications from './resources/dedications/dedications';
import groupLinks from './resources/groupLinks';
import joinRequests from './resources/joinRequests';
import lessons from './resources/lessons/lessons';
import memberships from './resources/memberships';
import schedules from './resources/schedules/schedules';
import {theme} from './theme';

const RESOURCES = [
  books,
  lessons,
  schedules,
  achievements,
  dedications,
  classes,
  memberships,
  joinRequests,
  groupLinks,
  auditEntries,
];

const i18nProvider = polyglotI18nProvider(
  () => ({ra: reactAdminMessages}),
  'he',
  [],
  {allowMissing: true},
);

// A refusal is final; only a request that got no response is repeated.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        error.code === 'network_error' && failureCount < 2,
    },
  },
});

export default function Console() {
  return (
    <Admin
      title="קביעות"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      theme={theme}
      darkTheme={null}
      layout={ConsoleLayout}
      dashboard={HomePage}
      loginPage={SignInPage}
      requireAuth
      disableTelemetry>
      {RESOURCES.map((resource) => (
        <Resource key={resource.name} {...resource} />
      ))}
      <CustomRoutes>
        <Route path="/upload" element={<UploadPage />} />
      </CustomRoutes>
    </Admin>
  );
}
