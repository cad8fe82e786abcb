// Installs the loader of chunks.
import 'expo';

// The app is a chunk of its own, which the browser loads and compiles on other threads.
void import('../index');

// Meanwhile this thread pays for the first use of two APIs that the first render needs. The first
// read of localStorage loads all of it, and the first formatter loads the locale data.
localStorage.key(0);
new Intl.DateTimeFormat().format();
