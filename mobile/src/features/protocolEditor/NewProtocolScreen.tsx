import { useState, type ReactNode } from 'react';
import { useServices, useToday } from '../../runtime';
import { ProtocolForm } from './ProtocolForm';

export function NewProtocolScreen(): ReactNode {
  const { createId } = useServices();
  const today = useToday();
  const [id] = useState(createId);
  return <ProtocolForm initialValues={{ id, name: '', startDate: today, entries: [] }} isNew />;
}
