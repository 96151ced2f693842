import { createRoot } from 'react-dom/client';
import { Console } from './Console';

const container = document.getElementById('console');
if (container) createRoot(container).render(<Console />);
