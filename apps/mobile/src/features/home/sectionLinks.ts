import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileDown from 'lucide-react-native/icons/file-down';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** The sections that have no tab. */
export const SECTION_LINKS = [
  { section: 'accounts', icon: Wallet },
  { section: 'discounts', icon: BadgePercent },
  { section: 'payees', icon: Users },
  { section: 'exports', icon: FileDown },
] as const;
