import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '../../../shared/components/FormScroll';
import { Layers } from '../../../shared/components/Layers';
import { GUTTER, themed } from '../../../shared/theme';
import { useAppNavigation } from '../../routes';
import { Header } from './Header';
import { OfflineBanner } from './Offline';

interface PageProps {
  header: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Shown in place of the page, which keeps its state. */
  cover?: ReactNode;
  /** The children scroll by themselves. */
  list?: boolean;
  /** The tab bar keeps it clear of the phone's bottom edge. */
  inTabs?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Page({ header, footer, cover, list, inTabs, refreshControl, children }: PageProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const edge = inTabs ? 0 : bottom;
  return (
    <Layers cover={cover}>
      <View style={styles.page}>
        {header}
        {list ? (
          children
        ) : (
          <FormScroll refreshControl={refreshControl} style={styles.content}>
            {children}
          </FormScroll>
        )}
        <View style={[!!footer && styles.footer, { paddingBottom: edge + (footer ? 12 : 0) }]}>{footer}</View>
      </View>
    </Layers>
  );
}

interface ScreenProps extends Omit<PageProps, 'header' | 'inTabs'> {
  title: string;
  /** Leaves out the offline banner, where the screen has truer words of its own. */
  noBanner?: boolean;
  onBack?: () => void;
}

export function Screen({ title, noBanner, onBack, ...page }: ScreenProps) {
  const navigation = useAppNavigation();
  const header = (
    <>
      <Header title={title} onBack={onBack ?? navigation.goBack} />
      {!noBanner && <OfflineBanner />}
    </>
  );
  return <Page {...page} header={header} />;
}

export function TabScreen({ header, ...page }: Omit<PageProps, 'inTabs'>) {
  const withBanner = (
    <>
      {header}
      <OfflineBanner />
    </>
  );
  return <Page {...page} inTabs header={withBanner} />;
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { gap: 12, padding: GUTTER },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
