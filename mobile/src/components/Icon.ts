import type Tv from 'lucide-react-native/icons/tv';

/** Import icons one by one, as above: the package's index would bundle thousands. */
export type Icon = typeof Tv;
