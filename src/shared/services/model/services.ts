import type { ServiceComponents } from './components';
import type { FileService, Printer } from './files';
import type { LinkService, ShareService, SmsComposer } from './messaging';
import type { ContactService, Notifier } from './permissions';
import type {
  AppStateMonitor,
  Clock,
  Connectivity,
  CrashReporter,
  Haptics,
  KeyValueStore,
  SecureStore,
  ServerConnection,
} from './system';

/** Everything that touches the device or the network. The entry point passes it to `Root`. */
export interface Services {
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  clock: Clock;
  connectivity: Connectivity;
  appState: AppStateMonitor;
  crashReporter: CrashReporter;
  server: ServerConnection;
  deviceName: string;
  /** The device's preferred language as an ISO 639 code, such as `mr`. */
  deviceLanguageCode: string | null;
  notifier: Notifier;
  share: ShareService;
  links: LinkService;
  printer: Printer;
  sms: SmsComposer;
  contacts: ContactService;
  files: FileService;
  haptics: Haptics;
  components: ServiceComponents;
}
