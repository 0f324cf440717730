import { useState, type ReactNode } from 'react';

import type { Photo } from '../../api/types';
import { PhotoMenu } from './PhotoMenu';
import { PhotoStage, type PhotoStageProps } from './PhotoStage';

export interface PhotoViewerProps extends Omit<PhotoStageProps, 'selectedPhoto' | 'onOpenMenu'> {
    /** A whole screen, shown while there is no photo at `selectedIndex`. */
    fallback: ReactNode;
    /** Called after the user has removed, reported or hidden a photo. */
    onPhotoHidden?(): void;
}

/** The full-screen view that the viewer and the rating queue share. */
export function PhotoViewer({ fallback, onPhotoHidden, ...stageProps }: PhotoViewerProps) {
    const { event, photos, selectedIndex } = stageProps;
    const selectedPhoto = photos[selectedIndex];
    // The menu keeps its own photo: a live update can change the selected one while "Remove photo" is open.
    const [menu, setMenu] = useState<{ photo: Photo; visible: boolean } | null>(null);

    return (
        <>
            {selectedPhoto ? (
                <PhotoStage
                    {...stageProps}
                    selectedPhoto={selectedPhoto}
                    onOpenMenu={() => setMenu({ photo: selectedPhoto, visible: true })}
                />
            ) : (
                fallback
            )}
            {menu && (
                <PhotoMenu
                    key={menu.photo.id}
                    event={event}
                    photo={menu.photo}
                    visible={menu.visible}
                    onClose={() => setMenu({ ...menu, visible: false })}
                    onPhotoHidden={() => onPhotoHidden?.()}
                />
            )}
        </>
    );
}
