import type {ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {PageBrowser} from '@/components/web/PageBrowser';
import {StartPage} from '@/components/web/StartPage';
import {useBrowserSession} from '@/hooks/web/useBrowserSession';

export function WebScreen(): ReactElement {
  const session = useBrowserSession();
  const content = useStore(session.store, state => state.content);
  return (
    <ScreenContainer isTab>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {content.kind === 'start' ? (
          <StartPage onOpenUrl={url => session.openUrl(url)} />
        ) : (
          <PageBrowser session={session} content={content} />
        )}
      </KeyboardAvoidingView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
