export { TermsScreen as default } from '@/components/plus/terms-screen';
