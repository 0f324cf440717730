import { useEffect, useState } from 'react';

import { App } from '../../src/App';
import type { AppServices } from '../../src/services/ports';
import { createPreviewServices } from './services/createPreviewServices';

export function PreviewApp() {
    const [services, setServices] = useState<AppServices | null>(null);

    useEffect(() => {
        void createPreviewServices().then(setServices);
    }, []);

    return services && <App services={services} />;
}
