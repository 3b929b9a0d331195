-- Each maps a file ID or link of the record to its title. One without a title shows its file name or host name.
ALTER TABLE events ADD COLUMN document_titles jsonb NOT NULL DEFAULT '{}';
ALTER TABLE circulars ADD COLUMN attachment_titles jsonb NOT NULL DEFAULT '{}';
