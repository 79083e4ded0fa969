import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isRightToLeftLanguage} from '../i18n/languages';
import {flushStorage} from '../store/persistence';
import {useConfirm} from './useConfirm';
import {useServices} from './useServices';

/**
 * React Native fixes the layout direction at launch, so a language of the other direction needs
 * a restart. Only the user's confirmation restarts the app, which rules out a restart loop.
 */
export function useDirectionPrompt() {
  const {t, i18n} = useTranslation();
  const {locale} = useServices();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isRightToLeft = isRightToLeftLanguage(i18n.language);

  useEffect(() => {
    async function offerRestart() {
      const isConfirmed = await confirm({
        icon: 'swap-horizontal',
        title: t('common.restart.title'),
        message: t('common.restart.message'),
        confirmLabel: t('common.restart.confirm'),
        cancelLabel: t('common.notNow'),
      });
      if (isConfirmed) {
        await dispatch(flushStorage());
        locale.restartWithDirection(isRightToLeft);
      }
    }

    if (isRightToLeft !== locale.isRightToLeft()) {
      offerRestart();
    }
  }, [t, locale, dispatch, confirm, isRightToLeft]);
}
