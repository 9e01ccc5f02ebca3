export { PaywallScreen as default } from '@/components/plus/paywall-screen';
