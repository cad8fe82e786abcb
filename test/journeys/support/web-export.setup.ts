import { test as setup } from '@playwright/test';
import { updateWebExport } from './web-export';

setup('export the app for the browser', updateWebExport);
