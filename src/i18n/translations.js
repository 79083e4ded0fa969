import ar from './locales/ar';
import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import it from './locales/it';
import pt from './locales/pt';
import zh from './locales/zh';

export const translations = {en, fr, es, de, it, pt, ar, zh};
