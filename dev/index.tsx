import { mountApp } from './mountApp';
import { browserServices } from './stand-ins/browserServices';

mountApp(browserServices);
