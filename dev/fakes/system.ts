import type {
    Links,
    Permission,
    PermissionStatus,
    Printing,
    Sharing,
    SystemSettings,
    Unsubscribe,
} from '../../src/services/ports';
import { Emitter } from '../Emitter';

export class FakePermission implements Permission {
    status: PermissionStatus = 'undetermined';
    /** The user's answer to the system prompt, which appears only while `status` is `undetermined`. */
    promptAnswer: PermissionStatus = 'granted';
    promptCount = 0;

    async getStatus(): Promise<PermissionStatus> {
        return this.status;
    }

    async request(): Promise<PermissionStatus> {
        if (this.status === 'undetermined') {
            this.promptCount += 1;
            this.status = this.promptAnswer;
        }
        return this.status;
    }
}

export class FakeSharing implements Sharing {
    readonly sharedFiles: { uri: string; mimeType: string }[] = [];
    readonly sharedTexts: string[] = [];
    readonly copiedTexts: string[] = [];

    async shareFile(uri: string, mimeType: string): Promise<void> {
        this.sharedFiles.push({ uri, mimeType });
    }

    async shareText(text: string): Promise<void> {
        this.sharedTexts.push(text);
    }

    async copyText(text: string): Promise<void> {
        this.copiedTexts.push(text);
    }
}

export class FakePrinting implements Printing {
    readonly printedDocuments: string[] = [];

    async printHtml(html: string): Promise<void> {
        this.printedDocuments.push(html);
    }
}

export class FakeSystemSettings implements SystemSettings {
    languageCodes = ['en'];
    openCount = 0;
    isScreenKeptAwake = false;

    async openSettings(): Promise<void> {
        this.openCount += 1;
    }

    getLanguageCodes(): string[] {
        return this.languageCodes;
    }

    keepScreenAwake(): Unsubscribe {
        this.isScreenKeptAwake = true;
        return () => {
            this.isScreenKeptAwake = false;
        };
    }
}

export class FakeLinks implements Links {
    initialUrl: string | null = null;
    readonly openedWebPages: string[] = [];
    private readonly incomingUrls = new Emitter<string>();

    async getInitialUrl(): Promise<string | null> {
        return this.initialUrl;
    }

    subscribe(listener: (url: string) => void): Unsubscribe {
        return this.incomingUrls.subscribe(listener);
    }

    async openWebPage(url: string): Promise<void> {
        this.openedWebPages.push(url);
    }

    /** Delivers `url` to the running app. */
    openLink(url: string): void {
        this.incomingUrls.emit(url);
    }
}
