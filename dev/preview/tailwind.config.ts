import appConfig from '../../mobile/tailwind.config';

// NativeWind's web runtime throws with darkMode 'media'. The colour tokens still follow the system's theme.
export default { ...appConfig, darkMode: 'class' };
